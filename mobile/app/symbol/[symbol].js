export { SymbolScreen as default } from '@/src/components/symbol/SymbolScreen'
