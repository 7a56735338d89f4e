import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../common/limits';
import { TextPromptSheet, type PromptProps } from './TextPromptSheet';

interface Props extends PromptProps {
  initialName?: string;
}

export function WorkspaceNameSheet({
  initialName = '',
  onSubmit,
  ...promptProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  return (
    <TextPromptSheet
      {...promptProps}
      // Pasted text can hold tabs and line breaks, which a name must not.
      onSubmit={text => onSubmit(text.replace(/\s+/g, ' '))}
      input={{
        label: t('sync.workspace.name'),
        placeholder: t('sync.workspace.namePlaceholder'),
        maxLength: LIMITS.workspaceNameLength,
        value: name,
        onChangeText: setName,
      }}
    />
  );
}
