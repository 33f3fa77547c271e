import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs"

import { CallsScreen } from "screens/CallsScreen/CallsScreen"
import { CoachScreen } from "screens/CoachScreen/CoachScreen"
import { InsightsScreen } from "screens/InsightsScreen/InsightsScreen"
import { KeypadScreen } from "screens/KeypadScreen/KeypadScreen"
import { TeamScreen } from "screens/TeamScreen/TeamScreen"
import { selectUser } from "store/auth"
import { useAppSelector } from "store/hooks"

import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar/TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />
}

export function TabNavigator() {
  const isTeamMember = useAppSelector((state) => !!selectUser(state)?.teamId)

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Calls" component={CallsScreen} />
      <Tab.Screen name="Keypad" component={KeypadScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      {isTeamMember && <Tab.Screen name="Team" component={TeamScreen} />}
    </Tab.Navigator>
  )
}
