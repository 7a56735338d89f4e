import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMUTE_RULES } from '../../../common/records/enums';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { PickerRow } from '../form/PickerRow';
import { MenuSheet } from '../ui/MenuSheet';
import { useSavePreferences } from '../../hooks/scoring/useSavePreferences';

export function CommuteRuleRow(): ReactElement {
  const { t } = useTranslation();
  const saveChoice = useSavePreferences();
  const { commuteRule } = useAppSelector(selectPreferences);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const label = t('scoring.preferences.commuteRule');
  const items = COMMUTE_RULES.map(rule => ({
    label: t(`scoring.preferences.commuteRules.${rule}`),
    description: t(`scoring.preferences.commuteRuleHints.${rule}`),
    isSelected: rule === commuteRule,
    onPress: () => saveChoice({ commuteRule: rule }),
  }));
  return (
    <>
      <PickerRow
        label={label}
        value={t(`scoring.preferences.commuteRules.${commuteRule}`)}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={label}
        items={items}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
