import { fireEvent, screen } from '@testing-library/react-native';

import { chooseMenuItem, getButton, pressControl, renderApp, settleApp } from '../renderApp';

describe('check 10: the Journey map with a screen reader', () => {
  it('announces the path summary', async () => {
    await renderApp('map');
    expect(screen.getByLabelText(/^Stage 2 of 5, 39 percent, 2.2.km to go/)).toBeOnTheScreen();
  });

  it('announces each stage in order with its status', async () => {
    await renderApp('map');
    const labels = screen
      .getAllByRole('button', { name: /, Stage \d+,/ })
      .map(({ props }) => props.accessibilityLabel.replace(/, [\d.]+.km/, ''));
    expect(labels).toEqual([
      'Portomarín, Stage 1, Reached',
      'Palas de Rei, Stage 2, On the way',
      'Arzúa, Stage 3, Ahead',
      'O Pedrouzo, Stage 4, Ahead',
      'Santiago, Stage 5, Ahead',
    ]);
  });

  it('reaches Start by its label', async () => {
    const app = await renderApp('detail-quest');
    await pressControl('Start');
    expect(app.getRuns()).toHaveLength(1);
  });

  it('reaches Pause by its label', async () => {
    const app = await renderApp('map-options');
    await chooseMenuItem('Pause');
    expect(app.getRuns()[0].state).toBe('paused');
  });

  it('reaches Abandon by its label', async () => {
    const app = await renderApp('map-abandon');
    await chooseMenuItem('Abandon journey');
    expect(app.getRuns()[0].state).toBe('abandoned');
  });

  it("offers a card's swipe actions as accessibility actions", async () => {
    const app = await renderApp('today');
    fireEvent(getButton('Camino de Santiago'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Pause' },
    });
    await settleApp();
    expect(app.getRuns()[0].state).toBe('paused');
  });
});
