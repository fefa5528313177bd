import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { FONTS } from '@/constants/typography';

import { createList } from '../fixtures';
import { advanceTime, device, getStoredBody, launchEditor, setWindowSize } from './support/app-harness';
import {
  appendNoteText,
  getNoteInput,
  layOutMeasuredLines,
  listCheckboxLabels,
  pressCheckbox,
  selectTab,
} from './support/user-actions';

async function launchPreview(body: string) {
  await launchEditor(body);
  await selectTab('Preview');
}

describe('Preview', () => {
  it.each([
    ['a **word**', { fontFamily: FONTS.bold }],
    ['a ***word***', { fontFamily: FONTS.boldItalic }],
    ['a `word`', { fontFamily: FONTS.mono }],
    ['a ~~word~~', { textDecorationLine: 'line-through' }],
    ['a | b\n-- | --:\n1 | word', { textAlign: 'right' }],
  ] as const)('styles %j', async (body, expectedStyle) => {
    await launchPreview(body);

    expect(screen.getByText('word')).toHaveStyle(expectedStyle);
  });

  it.each([
    ['HTML', '<script>alert(1)</script>'],
    ['typographic sequences', '(c) "quotes" -- dash'],
    ['thousands of nested emphasis markers', `${'*'.repeat(1900)}a${'*'.repeat(1900)}`],
  ])('shows %s as written', async (_name, body) => {
    await launchPreview(body);

    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  it('shows the alt text in place of an image', async () => {
    await launchPreview('![Floor plan](https://example.com/plan.png)');

    expect(screen.getByText(/Floor plan/)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it.each(['https://example.com', 'http://example.com', 'mailto:a@example.com', 'tel:123'])(
    'hands %s to the system',
    async (url) => {
      await launchPreview(`[Link][target]\n\n[target]: ${url}`);

      fireEvent.press(screen.getByRole('link', { name: 'Link' }));

      expect(device.openedUrls).toEqual([url]);
    },
  );

  it.each(['jotick://settings', 'intent://scan', 'javascript:alert(1)'])(
    'does nothing for a link to %s',
    async (url) => {
      await launchPreview(`[Link](${url})`);

      fireEvent.press(screen.getByText(/Link/));

      expect(device.openedUrls).toEqual([]);
    },
  );

  it('saves a tick at once, together with unsaved text', async () => {
    await launchEditor('- [ ] Read');
    await appendNoteText('\nTODO: Solve');
    await selectTab('Preview');

    await pressCheckbox('Solve');

    expect(screen.getByRole('checkbox', { name: 'Solve' })).toBeChecked();
    expect(await getStoredBody()).toBe('- [ ] Read\nDONE: Solve');
  });

  it('ticks the tapped line, not an identical one in code', async () => {
    await launchPreview('```\n- [ ] Read\n```\n- [ ] Read');

    await pressCheckbox('Read');

    expect(await getStoredBody()).toBe('```\n- [ ] Read\n```\n- [x] Read');
  });

  it('follows the typing by 150 ms beside the input on a wide screen', async () => {
    setWindowSize({ width: 1024 });
    await launchEditor('- [ ] Read');

    await appendNoteText('\nTODO: Solve');

    expect(listCheckboxLabels()).toEqual(['Read']);
    await advanceTime(150);
    expect(listCheckboxLabels()).toEqual(['Read', 'Solve']);
  });

  it('opens at the line that was at the top in Edit', async () => {
    await launchEditor(createList(300, (index) => `- [ ] Task ${index}`).join('\n'));
    fireEvent.scroll(getNoteInput(), { nativeEvent: { contentOffset: { y: 200 * 24 } } });

    await selectTab('Preview');
    await layOutMeasuredLines();

    expect(listCheckboxLabels()).toContain('Task 200');
  });
});
