import type { LucideIcon } from "lucide-react-native"
import Briefcase from "lucide-react-native/icons/briefcase"
import Bus from "lucide-react-native/icons/bus"
import Clapperboard from "lucide-react-native/icons/clapperboard"
import Coins from "lucide-react-native/icons/coins"
import Gift from "lucide-react-native/icons/gift"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import HeartPulse from "lucide-react-native/icons/heart-pulse"
import House from "lucide-react-native/icons/house"
import Plane from "lucide-react-native/icons/plane"
import Shapes from "lucide-react-native/icons/shapes"
import ShoppingBag from "lucide-react-native/icons/shopping-bag"
import ShoppingBasket from "lucide-react-native/icons/shopping-basket"
import Store from "lucide-react-native/icons/store"
import TrendingUp from "lucide-react-native/icons/trending-up"
import Utensils from "lucide-react-native/icons/utensils"
import Zap from "lucide-react-native/icons/zap"

// Records store these names, so a name is never reused for another picture.
const categoryIcons = new Map<string | undefined, LucideIcon>(
  Object.entries({
    utensils: Utensils,
    basket: ShoppingBasket,
    bus: Bus,
    bag: ShoppingBag,
    bolt: Zap,
    house: House,
    heart: HeartPulse,
    film: Clapperboard,
    cap: GraduationCap,
    plane: Plane,
    briefcase: Briefcase,
    store: Store,
    growth: TrendingUp,
    gift: Gift,
    coins: Coins,
    shapes: Shapes,
  })
)

export function categoryIcon(name: string | undefined): LucideIcon {
  return categoryIcons.get(name) ?? Shapes
}
