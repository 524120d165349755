import type { LucideIcon } from "lucide-react-native"
import Baby from "lucide-react-native/icons/baby"
import BookOpen from "lucide-react-native/icons/book-open"
import Briefcase from "lucide-react-native/icons/briefcase"
import Bus from "lucide-react-native/icons/bus"
import Car from "lucide-react-native/icons/car"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import Clapperboard from "lucide-react-native/icons/clapperboard"
import Coffee from "lucide-react-native/icons/coffee"
import Coins from "lucide-react-native/icons/coins"
import CreditCard from "lucide-react-native/icons/credit-card"
import Dumbbell from "lucide-react-native/icons/dumbbell"
import Fuel from "lucide-react-native/icons/fuel"
import Gamepad2 from "lucide-react-native/icons/gamepad-2"
import Gift from "lucide-react-native/icons/gift"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import HandHeart from "lucide-react-native/icons/hand-heart"
import HeartPulse from "lucide-react-native/icons/heart-pulse"
import House from "lucide-react-native/icons/house"
import Landmark from "lucide-react-native/icons/landmark"
import Laptop from "lucide-react-native/icons/laptop"
import Music from "lucide-react-native/icons/music"
import PawPrint from "lucide-react-native/icons/paw-print"
import PiggyBank from "lucide-react-native/icons/piggy-bank"
import Pill from "lucide-react-native/icons/pill"
import Plane from "lucide-react-native/icons/plane"
import Receipt from "lucide-react-native/icons/receipt"
import Scissors from "lucide-react-native/icons/scissors"
import Shapes from "lucide-react-native/icons/shapes"
import Shield from "lucide-react-native/icons/shield"
import Shirt from "lucide-react-native/icons/shirt"
import ShoppingBag from "lucide-react-native/icons/shopping-bag"
import ShoppingBasket from "lucide-react-native/icons/shopping-basket"
import Smartphone from "lucide-react-native/icons/smartphone"
import Sprout from "lucide-react-native/icons/sprout"
import Store from "lucide-react-native/icons/store"
import Tag from "lucide-react-native/icons/tag"
import TrendingUp from "lucide-react-native/icons/trending-up"
import Users from "lucide-react-native/icons/users"
import Utensils from "lucide-react-native/icons/utensils"
import Wifi from "lucide-react-native/icons/wifi"
import Wine from "lucide-react-native/icons/wine"
import Wrench from "lucide-react-native/icons/wrench"
import Zap from "lucide-react-native/icons/zap"

import type { Option } from "@/components/sheets/askToChoose"
import type { Category } from "@/lib/records/schemas/finance"

// Records store these names, so a name is never reused for another picture.
export const categoryIcons = new Map<string, LucideIcon>(
  Object.entries({
    tag: Tag,
    utensils: Utensils,
    coffee: Coffee,
    wine: Wine,
    basket: ShoppingBasket,
    bag: ShoppingBag,
    shirt: Shirt,
    scissors: Scissors,
    bus: Bus,
    car: Car,
    fuel: Fuel,
    plane: Plane,
    house: House,
    bolt: Zap,
    wifi: Wifi,
    phone: Smartphone,
    spanner: Wrench,
    receipt: Receipt,
    heart: HeartPulse,
    pill: Pill,
    dumbbell: Dumbbell,
    baby: Baby,
    paw: PawPrint,
    people: Users,
    film: Clapperboard,
    music: Music,
    game: Gamepad2,
    book: BookOpen,
    cap: GraduationCap,
    gift: Gift,
    charity: HandHeart,
    shield: Shield,
    briefcase: Briefcase,
    laptop: Laptop,
    store: Store,
    growth: TrendingUp,
    savings: PiggyBank,
    bank: Landmark,
    card: CreditCard,
    coins: Coins,
    plant: Sprout,
    shapes: Shapes,
  })
)

export function categoryIcon(name: string): LucideIcon {
  return categoryIcons.get(name) ?? CircleDashed
}

export function categoryOption({ id, name, icon, hue }: Category): Option<string> {
  return { value: id, label: name, icon: categoryIcon(icon), hue }
}
