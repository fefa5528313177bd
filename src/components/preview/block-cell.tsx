import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useMountedLayoutHandler } from '@/hooks/use-mounted-layout-handler';

export function BlockCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} onLayout={useMountedLayoutHandler(onLayout)} />;
}
