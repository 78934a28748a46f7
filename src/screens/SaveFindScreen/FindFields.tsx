import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Icon, TextField } from '../../components/common';
import { MAX_NOTE_LENGTH } from '../../models/Find';
import { SIZE_UNITS } from '../../services/finds/toothSize';
import { spacing } from '../../styles';
import { DateField } from './DateField';
import { LocationRow } from './LocationRow';
import type { SaveFindViewModel } from './useSaveFindViewModel';

interface FindFieldsProps extends SaveFindViewModel {
  nowMs: number;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

export function FindFields({
  formik,
  defaultPlaceName,
  timeMs,
  location,
  units,
  isSaving,
  nowMs,
  isPickerOpen,
  setIsPickerOpen,
}: FindFieldsProps): ReactNode {
  const { values, errors, touched } = formik;
  const sharedProps = { readOnly: isSaving, onFocus: () => setIsPickerOpen(false) };
  const sizeError = touched.size ? errors.size : undefined;

  return (
    <>
      <View>
        <TextField
          label="Place"
          placeholder="Beach or town"
          autoCapitalize="words"
          {...sharedProps}
          value={values.placeName ?? defaultPlaceName ?? ''}
          error={errors.placeName}
          accessory={<Icon name="pencil-outline" size={20} color="textSecondary" />}
          onChangeText={formik.handleChange('placeName')}
        />
        <LocationRow {...location} />
      </View>
      <View style={styles.row}>
        <View style={styles.size}>
          <TextField
            label="Size (optional)"
            // Fractions of an inch need a space and a slash, which the decimal pad lacks.
            keyboardType={units === 'imperial' ? 'numbers-and-punctuation' : 'decimal-pad'}
            autoCorrect={false}
            {...sharedProps}
            value={values.size}
            accessibilityHint={units === 'imperial' ? 'In inches' : 'In millimetres'}
            error={sizeError}
            accessory={<AppText color="textSecondary">{SIZE_UNITS[units]}</AppText>}
            onChangeText={formik.handleChange('size')}
            onBlur={() => formik.setFieldTouched('size')}
          />
        </View>
        <View style={sizeError === undefined ? styles.date : styles.wrappedDate}>
          <DateField
            timeMs={timeMs}
            nowMs={nowMs}
            isExpanded={isPickerOpen}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(!isPickerOpen);
            }}
          />
        </View>
      </View>
      <View style={styles.note}>
        <TextField
          label="Note"
          placeholder="Species, tide, who was with you…"
          multiline
          {...sharedProps}
          value={values.note}
          error={errors.note}
          onChangeText={formik.handleChange('note')}
        />
        {errors.note === undefined && (
          <AppText variant="caption" color="textSecondary" isTabular style={styles.counter}>
            {values.note.length} / {MAX_NOTE_LENGTH}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  size: { flexGrow: 1, flexBasis: 120 },
  // The date takes its own line when it does not fit, or to give the size's error the full width.
  date: { flexGrow: 2, flexShrink: 1 },
  wrappedDate: { width: '100%' },
  note: { gap: spacing.xs },
  counter: { textAlign: 'right' },
});
