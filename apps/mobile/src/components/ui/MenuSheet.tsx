import type { ReactElement, ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListGroup, ListRow } from './List';
import { Sheet } from './Sheet';
import type { PressHandler } from './Touchable';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress: PressHandler;
  isDestructive?: boolean;
  /** Skips `onClose`, for an item that replaces the menu with another sheet. */
  keepsMenuOpen?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A sheet of actions that closes before the chosen action runs. */
export function MenuSheet({ title, items, onClose, children }: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): unknown {
    if (!item.keepsMenuOpen) onClose();
    return item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ListGroup>
        {items.map((item) => (
          <ListRow key={item.title} {...item} trailing={null} onPress={() => selectItem(item)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
