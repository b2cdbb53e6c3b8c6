import { endVisitFieldTyping, typeVisitField } from '#core/visits/commands.js'
import { useTypedText } from '#views/hooks/use-typed-text.js'

// useTypedText for visit[field].
export function useTypedField ({ visit, field, value = visit[field], ...options }) {
  return useTypedText({
    value,
    save: (typedValue) => typeVisitField(visit, field, typedValue),
    endEditing: () => endVisitFieldTyping(visit, field),
    ...options
  })
}
