import { useState } from 'react'

// Returns [size, onLayout]. size is null until the view has been laid out.
export function useLayoutSize () {
  const [size, setSize] = useState(null)

  function handleLayout ({ nativeEvent: { layout: { width, height } } }) {
    setSize((current) => current?.width === width && current?.height === height ? current : { width, height })
  }

  return [size, handleLayout]
}
