import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { MAX_BACKUP_SIZE_GB, type TransferResult } from '@/logic/backup/transferResults';

import { Banner } from '../ui/cards/Banner';

const COMPLETE_BANNER_PROPS = { tone: 'success', glyph: CircleCheck } as const;

export function TransferResultBanner({ result }: { result: TransferResult }): ReactNode {
  const { translate } = useLocalization();

  switch (result.outcome) {
    case 'cancelled':
      return null;
    case 'shared':
      return (
        <Banner
          isAnnounced
          {...(result.unreadableCount === 0 && COMPLETE_BANNER_PROPS)}
          title={joinDetails(
            translate('data.shared', { count: result.swingCount }),
            result.unreadableCount > 0 &&
              translate('data.unreadableCount', { total: result.unreadableCount }),
          )}
          message={translate('data.sharedHint')}
        />
      );
    case 'restored':
      return (
        <Banner
          isAnnounced
          {...(result.unreadableCount === 0 && !result.isTruncated && COMPLETE_BANNER_PROPS)}
          title={translate(result.isTruncated ? 'data.truncated' : 'data.restored')}
          message={joinDetails(
            translate('data.addedCount', { total: result.addedCount }),
            translate('data.existingCount', { total: result.existingCount }),
            translate('data.unreadableCount', { total: result.unreadableCount }),
          )}
        />
      );
    case 'sharingUnavailable':
      return <Banner isAnnounced tone="error" message={translate('share.unavailable')} />;
    default:
      return (
        <Banner
          isAnnounced
          tone="error"
          message={translate(`data.errors.${result.outcome}`, { size: MAX_BACKUP_SIZE_GB })}
        />
      );
  }
}
