import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImportAvailability } from '../../components/textImport/ImportAvailability';
import { ImportTextBox } from '../../components/textImport/ImportTextBox';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ModePicker } from '../../components/ui/ModePicker';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { colors, spacing } from '../../constants/theme';
import { useExtraction } from '../../hooks/textImport/useExtraction';
import { useImportDraft } from '../../hooks/textImport/useImportDraft';
import type { RootScreenProps } from '../../types/navigation';

export function TextImportScreen({
  navigation,
  route,
}: RootScreenProps<'TextImport'>): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState(route.params.mode);
  const { text, setText, discardStoredText } = useImportDraft();
  const { extract, isExtracting, failureMessage } = useExtraction(mode, text, discardStoredText);

  const footer = (
    <Button
      label={t(isExtracting ? 'textImport.extracting' : 'textImport.extract')}
      icon={Sparkles}
      isLoading={isExtracting}
      onPress={extract}
      style={styles.extractButton}
    />
  );

  return (
    <Screen
      mode={mode}
      title={t('textImport.title')}
      exitKind="close"
      backdrop="form"
      footer={footer}
    >
      <ModePicker mode={mode} onChange={setMode} />
      {failureMessage ? (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('textImport.failed')}
          message={failureMessage}
          action={{ label: t('common.retry'), onPress: extract }}
        />
      ) : (
        <ImportAvailability />
      )}
      <ImportTextBox mode={mode} text={text} isEditable={!isExtracting} onChangeText={setText} />
      <View style={styles.privacyNote}>
        <ShieldCheck size={16} color={colors.secondaryText} />
        <AppText variant="small" color={colors.secondaryText} style={styles.privacyText}>
          {t('textImport.privacy')}
        </AppText>
      </View>
      <Panel title={t('textImport.otherWays')}>
        <Row
          icon={FileSpreadsheet}
          label={t('textImport.csv')}
          description={t('textImport.csvHint')}
          onPress={() => navigation.navigate('CsvImport', { mode })}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  extractButton: { flex: 1 },
  privacyNote: { flexDirection: 'row', gap: spacing.tightGap, paddingHorizontal: 4 },
  privacyText: { flex: 1 },
});
