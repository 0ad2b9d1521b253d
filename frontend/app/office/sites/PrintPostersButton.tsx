import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../../components/buttons/Button';
import type { QueryParams } from '../../../hooks/office/api/requests';
import { useDownloadSitePosters } from '../../../hooks/office/company/sites';

interface PrintPostersButtonProps extends Pick<ButtonProps, 'label' | 'mode' | 'isDisabled'> {
  /** Either `ids`, or the search and filters of the list. */
  params: QueryParams;
}

export function PrintPostersButton({
  params,
  ...buttonProps
}: PrintPostersButtonProps): ReactElement {
  const downloadPosters = useDownloadSitePosters();
  return (
    <Button
      {...buttonProps}
      icon="printer-outline"
      isLoading={downloadPosters.isPending}
      onPress={() => downloadPosters.mutate(params)}
    />
  );
}
