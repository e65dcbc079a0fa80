import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { describeAccountError } from '../../components/sign-in-sheet/account-error';
import { Text } from '../../components/text';
import { useStores } from '../../hooks/use-application';

type AccountAction = 'signOut' | 'deleteAccount';

export function SignedInSection({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('account');
  const { account, toast } = useStores();
  const [askedAction, setAskedAction] = useState<AccountAction | null>(null);
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: AccountAction) => account[action](),
    onSuccess: (_result, action) => toast.show({ message: t(`${action}.done`) }),
    onError: (error) => toast.show({ message: describeAccountError(error) }),
  });

  return (
    <>
      <RowGroup>
        <View accessible className="px-4 py-3">
          <Text variant="caption" color="secondary">
            {t('signedInAs')}
          </Text>
          <Text variant="item">{email}</Text>
        </View>
        <Row
          icon="log-out"
          title={t('signOut.action')}
          accessory={null}
          onPress={() => setAskedAction('signOut')}
        />
        <Row
          icon="trash-2"
          title={t('deleteAccount.action')}
          isDestructive
          accessory={null}
          onPress={() => setAskedAction('deleteAccount')}
        />
      </RowGroup>
      {askedAction && (
        <ConfirmSheet
          isOpen
          title={t(`${askedAction}.title`)}
          description={t(`${askedAction}.description`)}
          confirmLabel={t(`${askedAction}.action`)}
          isBusy={isPending}
          onConfirm={() => runAction(askedAction)}
          onClose={() => setAskedAction(null)}
        />
      )}
    </>
  );
}
