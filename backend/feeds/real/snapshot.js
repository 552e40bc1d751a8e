export * from '../../snapshots/snapshot.js'
