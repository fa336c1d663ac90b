import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { distinctName, MAX_ATTACHMENTS, MAX_UPLOAD_MB } from '@/domain/requests/requestRules';
import type { RequestFormState } from '@/hooks/useRequestForm';
import { describeFailure } from '@/services/api';
import { interruptedReceipt, pickDocument, pickImage } from '@/services/files/pick';
import type { LocalFile } from '@/services/files/types';
import { FileRow } from './FileRow';

const SOURCES = [
  { label: 'Camera', icon: 'camera-outline', pick: () => pickImage('camera', 'receipt') },
  { label: 'Library', icon: 'images-outline', pick: () => pickImage('library', 'receipt') },
  { label: 'Documents', icon: 'document-outline', pick: pickDocument },
] as const;

export function AttachmentField({ label, form }: { label: string; form: RequestFormState }): ReactElement {
  const { files, setFiles, saving } = form;
  const [problem, setProblem] = useState<string | null>(null);
  const error = problem ?? form.errors.attachments;

  function add(picking: Promise<LocalFile | null>): void {
    picking.then(
      (file) => {
        setProblem(null);
        const added = file && { ...file, clientId: randomUUID() };
        if (added) setFiles((current) => [...current, { ...added, name: distinctName(added.name, current) }]);
      },
      (failure: unknown) => setProblem(describeFailure(failure).message),
    );
  }
  const recover = useEffectEvent(() => add(interruptedReceipt()));
  useEffect(() => recover(), []);

  return (
    <Field label={label} required error={error}>
      <View style={[styles.box, !!error && styles.invalid]}>
        {files.map((file) => (
          <FileRow
            key={file.clientId}
            file={file}
            disabled={!!saving}
            onRemove={() => setFiles((current) => current.filter((other) => other !== file))}
          />
        ))}
        <View style={styles.sources}>
          {SOURCES.map(({ pick, ...source }) => (
            <Button
              key={source.label}
              {...source}
              variant="secondary"
              compact
              disabled={!!saving || files.length >= MAX_ATTACHMENTS}
              onPress={() => add(pick())}
              style={styles.source}
            />
          ))}
        </View>
        <Text size="smallest" muted centered>
          Up to {MAX_ATTACHMENTS} files: JPEG, PNG or PDF, {MAX_UPLOAD_MB} MB each
        </Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 8,
    padding: spacing.gap,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.bad.text },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  source: { flexGrow: 1 },
});
