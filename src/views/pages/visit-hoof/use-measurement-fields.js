import { useState } from 'react'
import { useSelector } from 'react-redux'

import { TOE_LENGTH_SCHEMAS } from '#core/hooves/toe-length.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { HOOF_FIELD_NAMES } from '#shared/hooves.js'
import { convertToeLength } from '#shared/measurements.js'
import { hoofSchema } from '#shared/record-schemas.js'
import { useTypedField } from '#views/components/visits/use-typed-field.js'

// Invalid text stores the value from before the field had focus: '250' must not leave the '25' that preceded it.
// Its error waits for the field to lose focus, because '5' is on the way to '52'.
function useMeasurementField ({ visit, field, schema, convertValue }) {
  const [isFocused, setIsFocused] = useState(false)
  const [valueBeforeFocus, setValueBeforeFocus] = useState(visit[field])

  function parseText (text) {
    const result = schema.safeParse(text)
    return result.success ? { value: result.data } : { value: valueBeforeFocus, error: result.error.issues[0].message }
  }

  const formatValue = (value) => value === null ? '' : String(convertValue(value))
  const typedField = useTypedField({ visit, field, parseText, formatValue })

  function handleFocus () {
    setIsFocused(true)
    setValueBeforeFocus(visit[field])
  }

  function handleBlur () {
    setIsFocused(false)
    typedField.endTyping()
  }

  const inputProps = {
    value: typedField.text,
    error: isFocused ? null : typedField.error,
    keyboardType: 'decimal-pad',
    onChangeText: typedField.changeText,
    onFocus: handleFocus,
    onBlur: handleBlur
  }
  return { ...typedField, inputProps }
}

// Returns { angle, toeLength }: each is a result of useTypedField, with inputProps for its TextField.
export function useMeasurementFields (visit, hoofPosition) {
  const { toeLengthUnit } = useSelector(selectPreferences)
  const fieldNames = HOOF_FIELD_NAMES[hoofPosition]

  return {
    angle: useMeasurementField({
      visit, field: fieldNames.dorsalAngleDegrees, schema: hoofSchema.shape.dorsalAngleDegrees, convertValue: Number
    }),
    toeLength: useMeasurementField({
      visit,
      field: fieldNames.toeLengthMm,
      schema: TOE_LENGTH_SCHEMAS[toeLengthUnit],
      convertValue: (toeLengthMm) => convertToeLength(toeLengthMm, toeLengthUnit)
    })
  }
}
