import { readPush as read } from '../../readers/index.js'

export const readPush = (body, rate) => read(body, { rate })
