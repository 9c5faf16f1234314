import type { IconName } from '@/components/ui';
import type { Capture, CaptureSource } from '@/types/items';

const EXTERNAL_SOURCES: Record<Exclude<CaptureSource, 'app'>, { icon: IconName; label: string }> = {
  widget: { icon: 'grid-outline', label: 'From the widget' },
  tile: { icon: 'flash-outline', label: 'From the tile' },
  notification: { icon: 'notifications-outline', label: 'From the notification' },
  share: { icon: 'share-social-outline', label: 'From another app' },
  shortcut: { icon: 'open-outline', label: 'From a shortcut' },
  import: { icon: 'download-outline', label: 'Imported' },
};

export function describeSource({ source, kind }: Capture): { icon: IconName; label: string } {
  if (source !== 'app') return EXTERNAL_SOURCES[source];
  return kind === 'voice'
    ? { icon: 'mic-outline', label: 'Recorded' }
    : { icon: 'chatbubble-outline', label: 'Typed' };
}
