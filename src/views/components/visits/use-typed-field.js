import { endVisitFieldTyping, typeVisitField } from '#core/visits/commands.js'
import { useTypedText } from '#views/hooks/use-typed-text.js'

// useTypedText for visit[field].
export function useTypedField ({ visit, field, ...options }) {
  return useTypedText({
    value: visit[field],
    save: (value) => typeVisitField(visit, field, value),
    endEditing: () => endVisitFieldTyping(visit, field),
    ...options
  })
}
