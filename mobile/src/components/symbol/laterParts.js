// What the symbol screen does not need for its first chart. A phone's bundle holds it all; a browser loads it later.
export { ChainTab } from '@/src/components/chain/ChainPane'
export { IvTab } from '@/src/components/iv/IvTab'
export { NotesTab } from '@/src/components/notes/NotesTab'
export { ChartTab } from '@/src/components/stockChart/ChartTab'
export { ChainBeside } from '@/src/components/volume/ChainBeside'
export { ShareSheet } from '@/src/components/volume/ShareSheet'
