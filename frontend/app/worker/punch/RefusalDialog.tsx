import { MINUTE_MS } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Heading } from '../../../components/layouts/Heading';
import { MutedText } from '../../../components/layouts/MutedText';
import { Dialog } from '../../../components/modals/Dialog';
import { usePlatform } from '../../../contexts/PlatformContext';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName } from '../../../hooks/worker/time/clock';
import type { PunchRefusal } from '../../../hooks/worker/time/usePunchDialog';
import { useTimeSelector } from '../../../hooks/worker/useTimeSelector';
import type { SitePunchRequest } from '../../../services/time/punchActions';

/** After this, the code or position of a refused punch no longer shows that the worker is there. */
const PROOF_LIFETIME_MS = 2 * MINUTE_MS;

interface RefusalDialogProps {
  refusal: PunchRefusal;
  /** Absent for a punch that is not made at a site. */
  request?: SitePunchRequest;
  onDismiss: () => void;
}

function useRefusalText(
  refusal: PunchRefusal,
  request?: SitePunchRequest,
): { title: string; message?: string } {
  const { t } = useTranslation('clock');
  const { formatDistance } = useFormat();
  const openSiteName = useSiteName('entry' in refusal ? refusal.entry.siteId : null);
  const site = request?.proof.site;
  switch (refusal.result) {
    case 'AlreadyClockedIn':
      return { title: t('refusal.alreadyIn', { site: openSiteName }) };
    case 'AlreadyClockedOut':
      return { title: t('refusal.alreadyOut') };
    case 'CrewChanged':
      return { title: t('refusal.notStored'), message: t('refusal.crewChanged') };
    case 'NotStored':
      return { title: t('refusal.notStored'), message: t('refusal.notStoredHint') };
    case 'OutsideGeofence':
      return {
        title: t('refusal.tooFar'),
        message:
          site &&
          t('refusal.tooFarHint', {
            site: site.name,
            distance: formatDistance(refusal.distanceM, 'up'),
            radius: formatDistance(site.radiusM, 'down'),
          }),
      };
  }
}

function OtherSiteChoices({ request }: { request: SitePunchRequest }): ReactElement {
  const { t } = useTranslation('clock');
  const { punchAtSite, confirmShiftEnd } = usePunchFlow();

  function chooseDirection(direction: 'Switch' | 'OutHere'): void {
    const recordPunch = (): void => void punchAtSite({ ...request, direction });
    // A clock-out has already asked about a long shift, before its scanner opened.
    if (request.direction === 'Out') recordPunch();
    else confirmShiftEnd(recordPunch);
  }

  return (
    <>
      <Button
        label={t('refusal.switchTo', { site: request.proof.site.name })}
        onPress={() => chooseDirection('Switch')}
      />
      <Button
        mode="tonal"
        label={t('directions.OutHere')}
        onPress={() => chooseDirection('OutHere')}
      />
    </>
  );
}

export function RefusalDialog({ refusal, request, onDismiss }: RefusalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useRefusalText(refusal, request);
  const { clock } = usePlatform();
  const [refusedAtMs] = useState(() => clock.getTime());
  const isProofFresh = useTimeSelector((nowMs) => nowMs - refusedAtMs < PROOF_LIFETIME_MS);
  const hasChoices =
    request &&
    isProofFresh &&
    refusal.result === 'AlreadyClockedIn' &&
    refusal.entry.siteId !== request.proof.site.id;
  return (
    <Dialog isVisible isTitleHidden title={title} onDismiss={onDismiss}>
      <IconDisc
        icon={refusal.result === 'OutsideGeofence' ? 'map-marker-distance' : 'alert-outline'}
        tone={refusal.result === 'NotStored' ? 'error' : 'attention'}
      />
      <Heading>{title}</Heading>
      {message ? <MutedText variant="bodyLarge">{message}</MutedText> : null}
      {hasChoices && <OtherSiteChoices request={request} />}
      <Button
        mode={hasChoices ? 'text' : 'contained'}
        label={t(hasChoices ? 'cancel' : 'close')}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
