export * from '../../snapshots/limits.js'
