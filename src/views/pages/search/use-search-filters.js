import { useMemo } from 'react'
import { useSearchParams } from 'react-router-native'

// The filters, kept in the route's query string.
export function useSearchFilters () {
  const [searchParams, setSearchParams] = useSearchParams()

  const filters = useMemo(() => ({
    query: searchParams.get('query') ?? '',
    tags: searchParams.getAll('tags'),
    conditionIds: searchParams.getAll('conditionIds'),
    startDate: searchParams.get('startDate'),
    endDate: searchParams.get('endDate')
  }), [searchParams])

  function changeFilters (changes) {
    const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => value !== null && value !== '')
    setSearchParams(Object.fromEntries(entries), { replace: true })
  }

  return [filters, changeFilters]
}
