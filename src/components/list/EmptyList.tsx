import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { useOpenEditor } from '../../hooks/listings/useOpenEditor';
import { CardFan } from '../drawings/CardFan';
import { Button } from '../ui/Button';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { StatusView } from '../ui/StatusView';

interface Props {
  mode: Mode;
}

export function EmptyList({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const [isImportMenuVisible, setIsImportMenuVisible] = useState(false);
  const importItems: MenuItem[] = [
    {
      label: t('list.pasteText'),
      description: t('list.pasteTextHint'),
      icon: ClipboardPaste,
      onPress: () => navigation.navigate('TextImport', { mode }),
    },
    {
      label: t('list.csvFile'),
      description: t('list.csvFileHint'),
      icon: FileSpreadsheet,
      onPress: () => navigation.navigate('CsvImport', { mode }),
    },
  ];
  return (
    <StatusView
      illustration={<CardFan mode={mode} />}
      title={t(`list.emptyTitle.${mode}`)}
      message={t(`list.emptyMessage.${mode}`)}
    >
      <Button label={t('common.add')} icon={Plus} onPress={() => openEditor(mode)} />
      <Button
        label={t('list.import')}
        icon={ClipboardPaste}
        variant="secondary"
        onPress={() => setIsImportMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isImportMenuVisible}
        title={t('list.import')}
        items={importItems}
        onClose={() => setIsImportMenuVisible(false)}
      />
    </StatusView>
  );
}
