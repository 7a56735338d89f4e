import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { MODE_ICONS } from '../../constants/modeIcons';
import {
  accentColors,
  colors,
  MIN_TOUCH_SIZE,
  radii,
  type AccentName,
} from '../../constants/theme';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface Props {
  mode: Mode;
  selectedName: AccentName;
  onSelect: (name: AccentName) => void;
}

const ACCENT_NAMES = Object.keys(accentColors) as AccentName[];

export function AccentSwatches({ mode, selectedName, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const modeName = t(`modes.${mode}`);
  return (
    <View>
      <Row
        icon={MODE_ICONS[mode]}
        label={modeName}
        color={accentColors[selectedName]}
        value={t(`settings.accentNames.${selectedName}`)}
      />
      <View role="radiogroup" aria-label={modeName} style={styles.swatches}>
        {ACCENT_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            label={t(`settings.accentNames.${name}`)}
            aria-checked={name === selectedName}
            onPress={() => onSelect(name)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: accentColors[name] }]}>
              {name === selectedName && (
                <Check size={17} strokeWidth={3} color={colors.textOnAccent} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -4,
    paddingHorizontal: 7,
    paddingBottom: 8,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
