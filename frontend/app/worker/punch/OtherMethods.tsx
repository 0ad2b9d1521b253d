import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import type { WorkerStackParams } from '../routes';
import { usePunchMethods, type PunchMethodOption } from './punchMethods';

/** Buttons that replace the current punch screen with another, for the same punch. */
export function OtherMethods(): ReactElement {
  const { t } = useTranslation('clock');
  const navigation = useNavigation();
  const route = useRoute<RouteProp<WorkerStackParams, PunchMethodOption['screen']>>();
  const methods = usePunchMethods(route.name);
  return (
    <>
      {methods.map(({ screen, icon }) => (
        <Button
          key={screen}
          mode="tonal"
          icon={icon}
          label={t(`screens.${screen}`)}
          onPress={() => navigation.dispatch(StackActions.replace(screen, route.params))}
        />
      ))}
    </>
  );
}
