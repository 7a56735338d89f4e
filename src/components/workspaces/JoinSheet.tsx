import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { extractInviteCode } from '../../domain/workspaces/inviteCode';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { IconButton } from '../ui/IconButton';
import { TextPromptSheet, type PromptProps } from './TextPromptSheet';

type Props = Pick<PromptProps, 'onSubmit' | 'onClose'>;

const MAX_CODE_LENGTH = 40;

export function JoinSheet({ onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { runAction } = useAsyncAction();
  const [code, setCode] = useState('');
  const changeCode = (text: string) => setCode(extractInviteCode(text).slice(0, MAX_CODE_LENGTH));

  return (
    <TextPromptSheet
      title={t('sync.workspace.join.action')}
      message={t('sync.workspace.join.message')}
      confirmLabel={t('sync.workspace.join.confirm')}
      onSubmit={onSubmit}
      onClose={onClose}
      input={{
        label: t('sync.workspace.join.code'),
        placeholder: t('sync.workspace.join.placeholder'),
        isNumeric: true,
        // A pinyin keyboard would turn the letters into Chinese characters.
        inputMode: undefined,
        keyboardType: 'ascii-capable',
        autoCapitalize: 'characters',
        autoCorrect: false,
        value: code,
        onChangeText: changeCode,
        trailing: code === '' && (
          <IconButton
            isPlain
            icon={ClipboardPaste}
            label={t('sync.workspace.join.paste')}
            onPress={() => runAction(() => clipboard.getText().then(changeCode))}
          />
        ),
      }}
    />
  );
}
