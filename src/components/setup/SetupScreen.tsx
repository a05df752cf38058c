import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyButtonDialog } from '@/components/buttonSets/CopyButtonDialog';
import { ConsoleScreen } from '@/components/shell/ConsoleScreen';
import { TitleHeader } from '@/components/shell/TitleHeader';
import { useEditorStore } from '@/hooks/stores/editorStores';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';
import type { SlotKind } from '@/lib/slots/buttons';
import { MaxFontScaleContext, SCROLLING_MAX_FONT_SCALE } from '@/theme/fontScale';

import { SetupButtons } from './SetupButtons';
import { SetupLayout } from './SetupLayout';
import { SlotPager, type SlotPageProps } from './SlotPager';
import { SlotTabs } from './SlotTabs';

interface SetupScreenProps {
  kind: SlotKind;
  renderPage: (props: SlotPageProps) => ReactNode;
  extraButtons?: ReactNode;
  dialog?: ReactNode;
}

/** Everything that Speech Setup and Action Setup share: tabs, pager, buttons and the guard. */
export function SetupScreen({
  kind,
  renderPage,
  extraButtons,
  dialog,
}: SetupScreenProps): ReactNode {
  const { t } = useTranslation();
  const slot = useEditorStore(kind, (state) => state.slot);
  const hasUnsavedEdits = useEditorStore(kind, (state) => state.unsavedDraft !== undefined);
  const confirmLeave = useEditorStore(kind, (state) => state.confirmLeave);
  const [isCopyDialogOpen, setIsCopyDialogOpen] = useState(false);
  useUnsavedEditGuard(hasUnsavedEdits, confirmLeave);

  /** The dialog copies the stored button, so unsaved edits are saved or discarded first. */
  async function openCopyDialog(): Promise<void> {
    setIsCopyDialogOpen(await confirmLeave());
  }

  const visibleDialog = isCopyDialogOpen ? (
    <CopyButtonDialog kind={kind} slot={slot} onClose={() => setIsCopyDialogOpen(false)} />
  ) : (
    dialog
  );

  return (
    <ConsoleScreen
      header={<TitleHeader title={t(`settings.${kind}Setup`)} />}
      dialog={
        visibleDialog && (
          <MaxFontScaleContext value={SCROLLING_MAX_FONT_SCALE}>
            {visibleDialog}
          </MaxFontScaleContext>
        )
      }
    >
      <MaxFontScaleContext value={SCROLLING_MAX_FONT_SCALE}>
        <SetupLayout
          buttons={<SetupButtons kind={kind} extraButtons={extraButtons} onCopy={openCopyDialog} />}
        >
          <SlotTabs kind={kind} />
          <SlotPager kind={kind} renderPage={renderPage} />
        </SetupLayout>
      </MaxFontScaleContext>
    </ConsoleScreen>
  );
}
