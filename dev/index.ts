import "./web-fixes"

import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"

import { createBrowserServices } from "./services"
import { Workbench } from "./workbench/Workbench"

const services = createBrowserServices()

registerRootComponent(() => createElement(Workbench, null, createElement(App, { services })))
