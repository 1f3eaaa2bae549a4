import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {buildProjectChange} from '@test/changeFactories';
import {buildPage, createFakeServer} from '@test/fakeServer';
import {renderElement} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {UpdatesScreen} from '@/screens/UpdatesScreen';

import {MainTabBar} from './MainTabBar';

const Tab = createBottomTabNavigator();

async function renderTabsWithDot(changeIds: string[]) {
  const server = createFakeServer({
    '/changes/ids': buildPage(changeIds),
    '/changes': buildPage([buildProjectChange({}, {id: '2'})]),
  });
  renderElement(
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <MainTabBar {...props} />}>
      <Tab.Screen name="Map">{() => null}</Tab.Screen>
      <Tab.Screen name="Updates" component={UpdatesScreen} />
    </Tab.Navigator>,
    {server},
  );
  return {server, updatesTab: await screen.findByRole('tab', {name: 'Updates, new changes'})};
}

it('marks unseen changes without loading the feed', async () => {
  const {server} = await renderTabsWithDot(['2']);

  expect(server.requests.map(({url}) => new URL(url).pathname)).toEqual(['/changes/ids']);
});

it('removes the dot on a visit, even if an unseen change has left the feed since', async () => {
  const {server, updatesTab} = await renderTabsWithDot(['2', '1']);
  server.routes['/changes/ids'] = buildPage(['2']);

  await userEvent.press(updatesTab);

  expect(await screen.findByLabelText('Updates')).toBeOnTheScreen();
});
