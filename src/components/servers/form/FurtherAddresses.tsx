import { useFieldArray } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import GlyphButton from '@/components/common/GlyphButton'
import { MAX_FURTHER_ADDRESSES } from '@/lib/servers/form'
import type { ServerFormValues } from '@/lib/servers/formValues'

import FormText from './FormText'

export default function FurtherAddresses() {
  const { fields, append, remove } = useFieldArray<ServerFormValues>({ name: 'furtherAddresses' })
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.field}>
            <FormText
              name={`furtherAddresses.${index}.text`}
              label={`Address ${index + 2}`}
              placeholder="nas.local:5001"
              keyboardType="url"
            />
          </View>
          <View style={styles.remove}>
            <GlyphButton
              glyph="close"
              label={`Remove address ${index + 2}`}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length > 0 && (
        <AppText variant="hint" tone="inkSoft">
          Other HTTPS addresses of the same NAS, on port 5001 unless you name one. Farbay uses
          whichever answers, and prefers the home network.
        </AppText>
      )}
      {fields.length < MAX_FURTHER_ADDRESSES && (
        <Button
          look="plain"
          glyph="add"
          label="Add another address"
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  remove: { paddingTop: 24 },
})
