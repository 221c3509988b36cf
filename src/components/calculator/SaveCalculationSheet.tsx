import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import { formatCount } from '../../helpers/format.helper';
import type { SaveCalculationForm } from '../../hooks/useSaveCalculationForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { SavedLimitPrompt } from './SavedLimitPrompt';

function NameForm({ form }: { form: SaveCalculationForm }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <View style={styles.field}>
        <AppText variant="small" weight="bold" colour="secondary">
          Name
        </AppText>
        <TextField
          autoFocus
          label="Name"
          placeholder="e.g. Lunch"
          enterKeyHint="done"
          value={form.nameText}
          error={form.nameError}
          onChangeText={form.changeName}
          onSubmitEditing={form.submitForm}
        />
      </View>
      <Button label="Save calculation" onPress={form.submitForm} />
      <AppText variant="small" colour="secondary" style={styles.hint}>
        Keeps {formatCount(form.lineCount, 'food')} under Saved, ready to open
        again. The calculator stays as it is.
      </AppText>
    </ScrollView>
  );
}

export function SaveCalculationSheet({ form }: { form: SaveCalculationForm }) {
  return (
    <Sheet
      title="Save this calculation"
      tall={form.hasReachedLimit}
      onClose={form.closeForm}
    >
      {form.hasReachedLimit ? (
        <SavedLimitPrompt onSave={form.submitForm} />
      ) : (
        <NameForm form={form} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: GUTTER, paddingBottom: space.lg },
  field: { gap: space.xs },
  // A toast covers this area instead of the button.
  hint: { minHeight: 48 },
});
