import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';
import { BottomSheet } from './BottomSheet';
import { CheckMark } from './CheckMark';
import { Panel } from './Panel';
import { Row } from './Row';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set it on every item to make the menu a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  isVisible: boolean;
  title?: string;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A list of actions or choices. It closes itself, then runs the pressed item. Keep it mounted. */
export function MenuSheet({ isVisible, title, items, onClose, children }: Props): ReactElement {
  const pressedItem = useRef<MenuItem | null>(null);

  const runPressedItem = () => {
    pressedItem.current?.onPress();
    pressedItem.current = null;
  };
  const handlePress = (item: MenuItem) => {
    onClose();
    pressedItem.current = item;
    // iOS cannot present another sheet or the camera until this sheet has been dismissed.
    if (Platform.OS !== 'ios') runPressedItem();
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={runPressedItem}>
      {children}
      <Panel>
        {items.map(item => (
          <Row
            key={item.label}
            label={item.label}
            description={item.description}
            icon={item.icon}
            color={item.isDestructive ? colors.danger : colors.text}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            isChecked={item.isSelected}
            trailing={
              item.isSelected === undefined ? null : <CheckMark isChecked={item.isSelected} />
            }
            onPress={() => handlePress(item)}
          />
        ))}
      </Panel>
    </BottomSheet>
  );
}
