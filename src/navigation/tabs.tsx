import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from '../hooks/use-app-navigation';
import { CalmScreen } from '../screens/calm-screen';
import { FavoritesScreen } from '../screens/favorites-screen';
import { MixerScreen } from '../screens/mixer-screen';
import { SoundsScreen } from '../screens/sounds-screen';
import { MoreStack } from './more-stack';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Sounds" component={SoundsScreen} />
      <Tab.Screen name="Mixer" component={MixerScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Calm" component={CalmScreen} />
      <Tab.Screen name="More" component={MoreStack} />
    </Tab.Navigator>
  );
}
