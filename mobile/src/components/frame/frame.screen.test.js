import { fireEvent, renderApp, screen } from '@/testing/renderApp'

test('an unknown link says so and leads to the search', async () => {
  await renderApp('/nowhere')
  expect(screen.getByText('Nothing here')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Search for a symbol' }))
  expect(screen).toHavePathname('/search')
})
