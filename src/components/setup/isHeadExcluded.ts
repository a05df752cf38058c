import type { ActionDraft } from '@/lib/slots/drafts';

/** An animation decides for itself whether the head moves. */
export function isHeadExcluded({ excludesHead = false, animationId }: ActionDraft): boolean {
  return excludesHead && animationId === undefined;
}
