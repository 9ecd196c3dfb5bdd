import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVENTS } from '../../functions/domain/calendar/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';

const clock = { now: () => new Date('2027-03-04T15:00:00Z') };
const EVENT = {
  id: 'event-1',
  title: 'Ward meeting',
  starts_at: '2027-03-04T23:30:00.000Z',
  ends_at: '2027-03-05T01:00:00.000Z',
};

async function renderCalendar() {
  const records = [
    { collection: EVENTS, records: [EVENT] },
    { collection: PUBLIC_PAGE, records: [{ id: SINGLETON_ID, status: 'published' }] },
  ];
  const services = await renderLocalApp({ services: { clock }, records });
  await openTab('Reach');
  await pressControl('Calendar', 'tab');
  await screen.findByText('Agenda');
  return services;
}

test('adds a weekly event while offline', async () => {
  const { network } = await renderCalendar();
  network.emit(false);
  fireEvent.press(screen.getByText('Add event'));
  await fillField('Title', 'Phone bank');
  await pressControl(/^Repeat/);
  await pressControl('Every Thursday', 'radio');
  await pressControl('Save event');
  await pressControl('Thursday, March 18, 1 item');
  expect(await screen.findByText('Thursday, March 18')).toBeVisible();
  expect(screen.getByText(/^6:00\sPM/)).toBeVisible();
});

test('infers the type of a new event from its title', async () => {
  await renderCalendar();
  fireEvent.press(screen.getByText('Add event'));
  await fillField('Title', 'Eastside town hall');
  expect(await screen.findByRole('button', { name: 'Type: Town hall' })).toBeVisible();
});

test('keeps a chosen type when the title changes', async () => {
  await renderCalendar();
  fireEvent.press(screen.getByText('Add event'));
  await pressControl('Type: Other');
  await pressControl('Rally', 'radio');
  await fillField('Title', 'Outside the town hall');
  await screen.findByDisplayValue('Outside the town hall');
  expect(await screen.findByRole('button', { name: 'Type: Rally' })).toBeVisible();
});

test('refuses an end before the start', async () => {
  await renderCalendar();
  await pressControl(/Ward meeting/);
  await pressControl(/^End time/);
  await fillField('Pick a time', '09:00');
  expect(await screen.findByText('The end must be after the start.')).toBeVisible();
});

test('asks before discarding an edit', async () => {
  await renderCalendar();
  await pressControl(/Ward meeting/);
  await fillField('Location', 'Library');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('offers to publish an event that became public', async () => {
  await renderCalendar();
  await pressControl(/Ward meeting/);
  fireEvent(await screen.findByLabelText('Show on my public page'), 'valueChange', true);
  await pressControl('Save event');
  expect(await screen.findByRole('button', { name: /^Publish/ })).toBeVisible();
});

test('restores a deleted event on Undo', async () => {
  await renderCalendar();
  await pressControl(/Ward meeting/);
  await pressControl('Delete event');
  await screen.findByText('Nothing planned for this day.');
  await pressControl('Undo');
  expect(await screen.findByText('Ward meeting')).toBeVisible();
});

test('shares an event as an .ics file', async () => {
  const { log, files } = await renderCalendar();
  await pressControl(/Ward meeting/);
  await pressControl('Share as a calendar file');
  await waitFor(() => expect(log.sharedFiles).toHaveLength(1));
  expect(await files.readText(log.sharedFiles[0].uri)).toContain('DTSTART:20270304T233000Z');
});
