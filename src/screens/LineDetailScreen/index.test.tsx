import {buildProjectDetail} from '@test/factories';
import {createFakeServer} from '@test/fakeServer';
import {buildLine} from '@test/lineFactories';
import {renderScreen} from '@test/render';
import {screen} from '@testing-library/react-native';

import type {LineDetail} from '@/domain/types';

import {LineDetailScreen} from '.';

const LINE: LineDetail = {
  ...buildLine({
    geometry: {
      type: 'MultiLineString',
      coordinates: [
        [
          [127.0, 37.5],
          [127.1, 37.5],
        ],
        [
          [127.1, 37.5],
          [127.2, 37.55],
        ],
      ],
    },
    sections: [
      {name: '1단계', from: '솔빛', to: '가온', stage: 'completed'},
      {name: '2단계', from: '가온', to: '한들', stage: 'construction'},
    ],
    nodes: [
      {name: '솔빛', kind: 'station', lat: 37.5, lng: 127, precision: 'exact', sectionIndex: 0},
      {name: '한들', kind: 'station', lat: null, lng: null, precision: 'unknown', sectionIndex: 1},
    ],
  }),
  project: buildProjectDetail({id: 'L-1', lineId: 'L-1', title: '한빛선', subtype: 'rail'}),
};

async function renderLine(overrides: Partial<LineDetail> = {}) {
  const server = createFakeServer({'/lines/L-1': {...LINE, ...overrides}});
  renderScreen(LineDetailScreen, {server, params: {id: 'L-1'}});
  await screen.findByRole('heading', {name: '한빛선'});
}

it('shows the stage of each section of a partly opened line', async () => {
  await renderLine();

  const [first, second] = screen.getAllByTestId('line-section');
  expect(first).toHaveTextContent('1단계솔빛 ~ 가온Completed');
  expect(second).toHaveTextContent('2단계가온 ~ 한들Under construction');
});

it('lists the stations in order with their precision', async () => {
  await renderLine();

  const [first, second] = screen.getAllByTestId('line-node');
  expect(first).toHaveTextContent('솔빛Exact location');
  expect(second).toHaveTextContent('한들Location unknown');
});

it('says that a road has no listed interchange', async () => {
  await renderLine({mode: 'road', nodes: []});

  expect(screen.getByText(/No interchanges are listed/)).toBeOnTheScreen();
});

it('says that an approximate route is approximate', async () => {
  await renderLine({precision: 'approximate'});

  expect(screen.getByText(/^Approximate route/)).toBeOnTheScreen();
});
