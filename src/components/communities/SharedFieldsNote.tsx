import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectHomesByCommunity } from '../../store/communities/communitySelectors';
import { FormSlice } from '../form/FormSlice';
import { AppText } from '../ui/AppText';

interface Props {
  editedListingId?: string;
}

/** Says how many saved homes a change of the shared fields reaches. */
export function SharedFieldsNote({ editedListingId }: Props): ReactElement {
  const { t } = useTranslation();
  const homesByCommunity = useAppSelector(selectHomesByCommunity);
  return (
    <FormSlice names={['linkedCommunity']}>
      {({ values: { linkedCommunity } }) => {
        const homes = (linkedCommunity && homesByCommunity[linkedCommunity.id]) ?? [];
        return (
          homes.some(({ id }) => id !== editedListingId) && (
            <AppText variant="caption" color={colors.secondaryText} style={styles.note}>
              {t('editor.sharedWith', { count: homes.length })}
            </AppText>
          )
        );
      }}
    </FormSlice>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -4, paddingHorizontal: 4 },
});
