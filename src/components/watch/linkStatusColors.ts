import type { LinkStatus } from '@/logic/watch/linkState';
import type { ColorName } from '@/theme/colors';

export const LINK_STATUS_COLORS: Record<LinkStatus, ColorName> = {
  notPaired: 'textSecondary',
  connected: 'success',
  notConnected: 'danger',
};
