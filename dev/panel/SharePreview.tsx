import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/theme/metrics';
import type { DevEnvironmentProps } from '@dev/environment/devEnvironment';

import { DevSheet } from './DevSheet';

/** Shows the image that the system share sheet would receive. */
export function SharePreview({ environment }: DevEnvironmentProps): ReactNode {
  const { imageStore } = environment.previewShare;
  const { image } = useStore(imageStore);
  if (!image) return null;

  return (
    <DevSheet title="Fake share sheet" onClose={() => imageStore.setState({ image: null })}>
      <Image
        accessibilityLabel="Shared image"
        source={{ uri: image.dataUri }}
        style={[styles.image, { aspectRatio: image.widthPx / image.heightPx }]}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        PNG, {image.widthPx} × {image.heightPx} px
      </AppText>
    </DevSheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADIUS.md },
});
