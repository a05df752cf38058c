import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton, type ConsoleButtonProps } from '@/components/ui/ConsoleButton';
import { usePostureStore } from '@/hooks/stores/coreStores';
import { useIsConnected } from '@/hooks/useIsConnected';
import { isStep, type PostureMoveName } from '@/lib/motion/postureMoves';

interface PostureButtonProps extends Pick<
  ConsoleButtonProps,
  'variant' | 'style' | 'icon' | 'label' | 'children'
> {
  moveName: PostureMoveName;
}

/** Shows a spinner while the robot is slow to accept its move, and flashes at a joint limit. */
export function PostureButton({
  moveName,
  variant,
  style,
  ...content
}: PostureButtonProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const movePosture = usePostureStore((state) => state.movePosture);
  const isClamped = usePostureStore((state) => state.clampedMoveName === moveName);
  const isPending = usePostureStore((state) => state.pendingMoveName === moveName);

  function getAppearance(): Partial<ConsoleButtonProps> {
    if (isClamped)
      return { variant: 'warning', icon: 'alert', 'aria-valuetext': t('remote.atLimit') };
    return isPending ? { variant, isPending } : { variant, ...content };
  }

  return (
    <ConsoleButton
      aria-label={t(`remote.${moveName}`)}
      labelSize="body"
      disabled={!isConnected}
      isRepeatable={isStep(moveName)}
      onPress={() => movePosture(moveName)}
      style={style}
      {...getAppearance()}
    />
  );
}
