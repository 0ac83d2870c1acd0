import { at, clockOf, handsOn, rest } from '../support/builders';
import {
  answerPicker,
  button,
  choose,
  countdown,
  field,
  heading,
  openApp,
  openRecipe,
  openRunningBake,
  openTab,
  phone,
  pickTime,
  screen,
  tap,
  timeline,
  type,
  wait,
} from '../support/screens';

const coldProof = rest('Cold proof', 720, { place: 'fridge', shortestMin: 480, longestMin: 1440 });
const overnight = { steps: [handsOn('Shape', 30), coldProof, handsOn('Bake', 60)] };

async function plan(recipe, mode, time) {
  await openRecipe(recipe, '/schedule');
  await choose(mode);
  await pickTime(time);
}

describe('at planning', () => {
  it('offers a fit that keeps the ready time, and applies it only on a tap', async () => {
    await plan(overnight, 'Ready by', at('14:30', 1));
    expect(
      screen.getByText(/Cold proof 14 h 35 instead of 12 h\. Still ready tomorrow 14:30/),
    ).toBeVisible();
    expect(timeline()[0]).toBe('01:00 Shape');

    await tap('Make it fit');
    await tap('Confirm');

    expect(timeline()).toEqual(['22:25 Shape', '22:55 Cold proof', '13:30 Bake', '14:30 Ready']);
  });

  it('starts from the written lengths again when a fitted bake is moved', async () => {
    await plan(overnight, 'Ready by', at('14:30', 1));
    await tap('Make it fit');
    await tap('Confirm');

    await tap('Change time');
    await pickTime(at('22:00', 1));

    expect(button('09:00 Cold proof, Rest, 12 h')).toBeVisible();
  });

  it('undoes a fit in one tap', async () => {
    await plan(overnight, 'Ready by', at('14:30', 1));
    await tap('Make it fit');

    await tap('Undo');

    expect(timeline()[0]).toBe('01:00 Shape');
  });

  it('offers the nearest earlier and later times when the time itself cannot be kept', async () => {
    await plan(overnight, 'Ready by', at('03:00', 2));
    expect(button('Ready tomorrow 23:00')).toBeVisible();

    await tap('Ready Wednesday 07:00');

    expect(timeline()).toEqual(['17:30 Shape', '18:00 Cold proof', '06:00 Bake', '07:00 Ready']);
  });

  it('names the step in the way when nothing fits', async () => {
    await plan({ steps: [handsOn('Tend the fire', 20 * 60)] }, 'Start at', at('10:00'));

    expect(screen.getByText(/Tend the fire is in the way/)).toBeVisible();
  });

  it('gives the longest rest leeway right there, and keeps it in the recipe', async () => {
    await plan({}, 'Ready by', at('10:00', 1));

    await tap('Let Bulk rise run 6 h 35–10 h 55');

    expect(screen.getByText(/Bulk rise 10 h 20 instead of 8 h 45/)).toBeVisible();
    expect(phone.disk.rows('SELECT shortestMin, longestMin FROM step WHERE position = 1')).toEqual([
      { shortestMin: 395, longestMin: 655 },
    ]);
  });

  it('says when a hands-on step overlaps another bake’s, and offers the nearest time without', async () => {
    phone.billing.grant();
    const quick = { steps: [handsOn('Knead', 20)] };
    await phone.addBake(await phone.addRecipe({ name: 'Rye' }), {
      mode: 'startAt',
      anchorTime: at('10:00'),
    });
    await plan(quick, 'Start at', at('10:15'));
    expect(screen.getByText(/Knead, today 10:15, runs into Mix of Rye/)).toBeVisible();

    await tap('Start today 10:30');

    expect(screen.queryByText(/overlaps/)).toBeNull();
  });
});

describe('mid-bake', () => {
  it('offers to fit the remaining steps when an extension pushes one into the night', async () => {
    await openRunningBake(overnight);
    await tap('+15 min');
    await tap('+15 min');
    expect(screen.queryByText(/at night/)).toBeNull();

    await tap('+15 min');
    expect(
      screen.getByText(/Cold proof 11 h 45 instead of 12 h\. Ready today 23:00/),
    ).toBeVisible();
    await tap('Fit the remaining steps');

    expect(timeline()).toEqual(['09:00 Shape', '10:15 Cold proof', '22:00 Bake', '23:00 Ready']);
    expect(clockOf(phone.notifier.pending.at(-1).fireAt)).toBe('23:00');
  });

  it('never shortens the running rest to less than it has already had', async () => {
    phone.now = at('11:00');
    await openRunningBake(overnight);

    await wait(11.5 * 60);

    expect(screen.getByText(/Cold proof 18 h 30 instead of 12 h/)).toBeVisible();
  });

  it('does not take back the time that the baker has just given a rest', async () => {
    const bulk = rest('Bulk', 600, { shortestMin: 480, longestMin: 720 });
    await openRunningBake({
      steps: [bulk, rest('Proof', 180, { shortestMin: 120, longestMin: 180 }), handsOn('Bake', 60)],
    });

    await tap('+15 min');

    expect(screen.getByText(/Proof 2 h 45 instead of 3 h/)).toBeVisible();
  });

  it('sets the running rest to any length', async () => {
    await openRunningBake();
    await wait(90);

    await tap('Change length');
    type('Length in all', '3h');
    await tap('Set');

    expect(countdown()).toHaveTextContent('2:00:00');
  });

  it('sets an upcoming rest to any length', async () => {
    await openRunningBake();

    await tap(/^09:30 Bulk rise/);
    await tap('Change length');
    type('Length in all', '5');
    await tap('Set');

    expect(timeline()[2]).toBe('09:35 Bake');
  });
});

describe('busy hours', () => {
  async function scheduleAfter(changeHours) {
    await phone.addRecipe();
    await openApp('/settings');
    await tap('Busy hours');
    await changeHours();
    await tap('Back');
    await openTab('Recipes');
    await tap(/Country loaf/);
    await tap('Schedule bake');
    await choose('Now');
  }

  it('move the night with the baker’s sleep', async () => {
    await scheduleAfter(async () => {
      await tap('Sleep: From 23:00');
      await answerPicker(at('18:30'));
    });

    expect(button('18:15 Bake, Hands-on, 45 min, At night')).toBeVisible();
  });

  it('take in a working week', async () => {
    await scheduleAfter(() => tap('Add an away time'));

    expect(screen.getByText('2 steps fall while you’re away')).toBeVisible();
  });

  it('leave out a day off', async () => {
    await scheduleAfter(async () => {
      await tap('Add an away time');
      await tap('Away time 1: Monday', 'checkbox');
    });

    expect(screen.queryByText(/you’re away/i)).toBeNull();
  });
});

describe('dough temperature', () => {
  const steps = [rest('Bulk', 240, { place: 'counter' }), coldProof];

  async function planAt(temperature) {
    await plan({ steps }, 'Start at', at('09:00'));
    await tap('Add dough temperature');
    type('Dough temperature', temperature);
  }

  it('stretches a counter rise as an estimate, and leaves the fridge alone', async () => {
    await planAt('68 F');

    expect(screen.getByText('An estimate: Bulk 6 h 12 instead of 4 h.')).toBeVisible();
    expect(timeline()).toEqual(['09:00 Bulk', '15:12 Cold proof', '03:12 Ready']);
  });

  it('stops estimating at 27 °C, and says so', async () => {
    await planAt('32');

    expect(
      screen.getByText(/Bulk 2 h 53 instead of 4 h\. The estimate stops at 27 °C/),
    ).toBeVisible();
  });

  it('shows in the record, and is not applied twice when baking again', async () => {
    await planAt('20');
    await tap('Confirm');
    await wait(24 * 60);
    await tap('Save');

    await tap(/Country loaf/);
    expect(screen.getByLabelText('Dough: 20 °C')).toBeVisible();
    await tap('Bake it like this again');

    expect(field('Dough temperature')).toHaveDisplayValue('20 °C');
    expect(timeline()[1]).toBe('15:12 Cold proof');
  });
});

it('proposes 8–24 h for a rest that is marked as in the fridge', async () => {
  await openRecipe({}, '/edit');

  await tap('Step 2 options');
  await choose('Fridge');
  await tap('Save');

  expect(phone.disk.rows('SELECT * FROM step WHERE position = 1')).toMatchObject([
    { place: 'fridge', shortestMin: 480, longestMin: 1440 },
  ]);
});

it('lists the hands-on steps of all bakes in one agenda, by day', async () => {
  await phone.addBake(await phone.addRecipe({ name: 'Miche' }));
  await phone.addBake(await phone.addRecipe({ name: 'Rye', ...overnight }), {
    mode: 'startAt',
    anchorTime: at('17:30'),
  });
  await openApp('/bakes');

  await choose('Agenda');

  expect(
    screen
      .getAllByText(/^(Mix|Shape|Bake)$|, from/)
      .map((text) => text.props.children.split(',')[0])
      .join(' '),
  ).toBe('Mix Miche Shape Rye Bake Miche Bake Rye');
  expect(heading('Tomorrow · Tue 2 Feb')).toBeVisible();
});
