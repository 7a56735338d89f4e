import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { useDismissalAction } from '../../hooks/useDismissalAction';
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
  const { runAfterDismissal, handleDismiss } = useDismissalAction();

  const handlePress = (item: MenuItem) => {
    onClose();
    runAfterDismissal(item.onPress);
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={handleDismiss}>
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
