import { usePreference } from '@/src/hooks/usePreference'
import { presetKeys } from './columns'

export const SIDES = [
  { value: 'both', label: 'Both sides' },
  { value: 'call', label: 'Calls' },
  { value: 'put', label: 'Puts' },
]

export const STRIKE_COUNTS = [
  { value: 10, label: '10' },
  { value: 20, label: '20' },
  { value: 40, label: '40' },
  { value: 'all', label: 'All strikes' },
]

export const useColumnKeys = () => usePreference('chainColumns', presetKeys('all'))
export const useSides = () => usePreference('chainSides', 'both')
export const useStrikeCount = () => usePreference('chainStrikes', 'all')
