import type { ReactNode } from 'react';

/** The width of the phone frame with a sidebar on each side, from phoneFrame.css. */
export const MIN_SIDEBAR_WINDOW_WIDTH = 1100;

interface FrameSidebarProps {
  side: 'left' | 'right';
  children: ReactNode;
}

function showPopover(element: HTMLElement | null): void {
  element?.showPopover();
}

/** Shows its children beside the phone frame. Browser only. */
export function FrameSidebar({ side, children }: FrameSidebarProps): ReactNode {
  return (
    <aside ref={showPopover} popover="manual" className="frame-sidebar" data-side={side}>
      {children}
    </aside>
  );
}
