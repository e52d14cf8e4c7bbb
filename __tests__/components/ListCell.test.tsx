import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 56 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const handleLayout = screen.getByTestId('cell').props.onLayout;
  return { onLayout, sendLateEvent: () => handleLayout(layoutEvent) };
}

describe('ListCell', () => {
  it('reports a late layout event for the index that it now holds', () => {
    const { sendLateEvent } = renderCell();
    const nextOnLayout = jest.fn();
    screen.rerender(<ListCell testID="cell" onLayout={nextOnLayout} />);

    sendLateEvent();

    expect(nextOnLayout).toHaveBeenCalledWith(layoutEvent);
  });

  it('drops a layout event that arrives after it unmounts', () => {
    const { onLayout, sendLateEvent } = renderCell();
    screen.unmount();

    sendLateEvent();

    expect(onLayout).not.toHaveBeenCalled();
  });
});
