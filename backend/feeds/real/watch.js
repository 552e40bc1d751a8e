export * from '../../sources/watch.js'
