import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MAX_PINNED_TEXT_SCALE } from '../../theme';

function statusOf({ saving, isDirty, firstError }) {
  if (firstError) {
    return { text: `Not saved. ${firstError}`, tone: 'trouble' };
  }
  if (saving.hasFailed) {
    return {
      text: 'Could not save. Check that the phone has free space, and try again.',
      tone: 'trouble',
    };
  }
  return saving.isDone && !isDirty ? { text: 'Saved', tone: 'well' } : null;
}

export function SaveBar({ form, label, dirtyText }) {
  const status =
    statusOf(form) ??
    (form.isDirty && dirtyText && { text: dirtyText, tone: 'caution' });
  return (
    <>
      {status && (
        <AppText
          variant="label"
          tone={status.tone}
          aria-live="polite"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
        >
          {status.text}
        </AppText>
      )}
      <Button
        label={label}
        disabled={form.saving.isRunning}
        onPress={form.save}
      />
    </>
  );
}
