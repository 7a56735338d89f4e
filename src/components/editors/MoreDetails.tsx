import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankForm } from '../../domain/forms/formValues';
import { ModeContext, useAccent } from '../../hooks/useAccent';
import { useFormActions } from '../form/formContext';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';

interface Props {
  children: ReactNode;
}

/** Hides the optional sections of a blank form. Once open it stays open, so no value or error is hidden. */
export function MoreDetails({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const mode = useContext(ModeContext);
  const accent = useAccent();
  const { getValues } = useFormActions();
  const [isOpen, setIsOpen] = useState(() => !isBlankForm(getValues()));

  if (isOpen) return <>{children}</>;
  return (
    <Panel>
      <Row
        label={t('editor.moreDetails')}
        description={t(`editor.moreDetailsHint.${mode}`)}
        color={accent.color}
        trailing={<ChevronDown size={18} color={accent.color} />}
        onPress={() => setIsOpen(true)}
      />
    </Panel>
  );
}
