import { screen } from '@testing-library/react-native';
import { convertPrice } from '../support/convertPrice';
import { renderApp } from '../support/renderApp';

describe('Acceptance check 4: Large price in years', () => {
  // 208,000 ÷ (2,080 hours × 17.31 an hour) = 5.78
  it('shows ≈ 5.8 years for 208000', async () => {
    await renderApp();

    await convertPrice('208000');

    expect(screen.getByTestId('result-work-time')).toHaveTextContent(
      '≈ 5.8 years',
    );
  });
});
