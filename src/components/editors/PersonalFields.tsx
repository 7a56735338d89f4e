import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { Field } from '../form/Field';
import { Panel } from '../ui/Panel';

interface Props {
  mode: Mode;
}

export function PersonalFields({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t('editor.sections.personal')}>
      <Field name="status" />
      <Field
        name="viewingDate"
        label={t(mode === 'car' ? 'fields.carViewingDate' : 'fields.viewingDate')}
      />
      <Field name="userRating" />
      <Field name="notes" placeholder={t('editor.examples.notes')} />
    </Panel>
  );
}
