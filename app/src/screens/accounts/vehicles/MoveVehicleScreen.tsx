import { formatPlate } from '@mining-permits/contract/plates';
import type { User } from '@mining-permits/contract/schemas/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle, useVehicleDecision } from '../../../hooks/api/useVehicles';
import type { ScreenProps } from '../../../navigation/params';
import { ActDialog } from '../ActDialog';
import { UserSearch } from '../users/UserSearch';

export function MoveVehicleScreen({
  route,
  navigation,
}: ScreenProps<'MoveVehicle'>): ReactElement {
  const { t } = useTranslation();
  const decision = useVehicleDecision(route.params.id);
  const vehicle = useVehicle(route.params.id).data;
  const [owner, setOwner] = useState<User>();
  return (
    <UserSearch
      title={t('vehicles.trueOwner')}
      subtitle={vehicle && formatPlate(vehicle.regNo)}
      query={{ role: 'transporter', status: 'active' }}
      except={vehicle?.transporterId}
      onPick={setOwner}
    >
      {owner && (
        <ActDialog
          visible
          needsReason
          label={t('vehicles.moveConfirm', {
            name: owner.name ?? owner.mobile,
          })}
          message={t('vehicles.moveHelp')}
          onConfirm={async reason => {
            await decision.mutateAsync({
              act: 'move',
              transporterId: owner.id,
              reason,
            });
            navigation.goBack();
          }}
          onClose={() => setOwner(undefined)}
        />
      )}
    </UserSearch>
  );
}
