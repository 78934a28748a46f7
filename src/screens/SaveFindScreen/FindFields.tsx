import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Icon, TextField } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import { MAX_NOTE_LENGTH } from '../../models/Find';
import { SIZE_UNITS } from '../../services/finds/toothSize';
import { spacing } from '../../styles';
import { MINUTE_MS } from '../../utils/time';
import { DateField } from './DateField';
import { LocationRow } from './LocationRow';
import type { SaveFindViewModel } from './useSaveFindViewModel';

export function FindFields({
  formik,
  defaultPlaceName,
  location,
  units,
  isSaving,
}: SaveFindViewModel): ReactNode {
  const { DateTimePicker } = useServices();
  const nowMs = useNowMs(MINUTE_MS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, errors, touched } = formik;
  const timeMs = Date.parse(values.createdAt);
  const sizeError = touched.size ? errors.size : undefined;

  return (
    <>
      <View>
        <TextField
          label="Place"
          placeholder="Beach or town"
          autoCapitalize="words"
          readOnly={isSaving}
          value={values.placeName ?? defaultPlaceName ?? ''}
          error={errors.placeName}
          accessory={<Icon name="pencil-outline" size={20} color="textSecondary" />}
          onChangeText={formik.handleChange('placeName')}
        />
        <LocationRow {...location} />
      </View>
      <View style={styles.group}>
        <View style={styles.row}>
          <View style={styles.size}>
            <TextField
              label="Size (optional)"
              // Fractions of an inch need a space and a slash, which the decimal pad lacks.
              keyboardType={units === 'imperial' ? 'numbers-and-punctuation' : 'decimal-pad'}
              autoCorrect={false}
              readOnly={isSaving}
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
        {isPickerOpen && (
          <DateTimePicker
            initialTimeMs={timeMs}
            maxTimeMs={Math.max(nowMs, timeMs)}
            onChange={pickedMs =>
              formik.setFieldValue('createdAt', new Date(pickedMs).toISOString())
            }
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </View>
      <View style={styles.note}>
        <TextField
          label="Note"
          placeholder="Species, tide, who was with you…"
          multiline
          readOnly={isSaving}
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
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  size: { flexGrow: 1, flexBasis: 120 },
  // The date takes its own line when it does not fit, or to give the size's error the full width.
  date: { flexGrow: 2, flexShrink: 1 },
  wrappedDate: { width: '100%' },
  note: { gap: spacing.xs },
  counter: { textAlign: 'right' },
});
