import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { MoreStackParams } from '../hooks/use-app-navigation';
import { AccountScreen } from '../screens/account-screen';
import { AlarmsScreen } from '../screens/alarms-screen';
import { MoreScreen } from '../screens/more-screen';
import { NotesScreen } from '../screens/notes-screen';
import { PrivacyScreen } from '../screens/privacy-screen';
import { QuoteScreen } from '../screens/quote-screen';
import { WaterScreen } from '../screens/water-screen';
import { WeatherScreen } from '../screens/weather-screen';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MoreMenu" component={MoreScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Alarms" component={AlarmsScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen name="Water" component={WaterScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />
    </Stack.Navigator>
  );
}
