import { MEAL_SHARES, MEALS, type Meal } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { countDaysBetween, type LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { countUnnamedEaters, getAppetiteKcal } from '../household/eaters';
import { getCandidate, type Candidate, type CandidateProduct } from './candidates';
import { findCourse, type PlanContext } from './planContext';
import { computeIdealPortion } from './portions';
import { WEEK_DAY_COUNT, type PlanSlot, type SlotKey } from './slots';

/** Terms of the cost function. The unit is one more shelf-stable product on the shopping list. */
const WEIGHTS = {
  perishableProduct: 1.5,
  /** Scales the cost of each product in a week of batch cooking. */
  batchProduct: 2,
  /** Added for each product beyond `BATCH_PRODUCT_COUNT`. */
  excessProduct: 2,
  /** Scales the cost of a shelf-stable product that is in the pantry. */
  stockedProduct: 0.5,
  /** Times the square root of the number of pantry perishables that a recipe is first to use. */
  usedPerishables: -8,
  /** Times the squared relative error of a day's energy. */
  dayEnergy: 600,
  /** Times the squared relative shortfall of a day's protein. */
  dayProtein: 40,
  /** Times the squared logarithm of the portion, since an unnamed eater gets one serving. */
  portionSize: 1.5,
  /** The products of a side that is not chosen yet. */
  side: 1.5,
  /** A dish reheated for a meal that it is not marked for. */
  unsuitableLeftovers: 2,
  /** Per pair of separate occasions on which one recipe is cooked. */
  repeatedRecipe: 30,
  repeatedDinner: 100,
  sameRecipeOnAdjacentDays: 12,
  sameProteinInSuccession: 2.5,
  /** Per other recipe with the same starch; scales with the products, which it counteracts. */
  repeatedStarch: 1.5,
  sameStarchOnOneDay: 6,
  /** Per meal beyond `MAX_MEALS_PER_PROTEIN` with one main protein; scales with the products. */
  overusedProtein: 1,
  secondSoupOnOneDay: 15,
};

/** A soft limit on the products of a week of batch cooking, before its sides. */
const BATCH_PRODUCT_COUNT = 28;

const MAX_MEALS_PER_PROTEIN = 6;

interface Position {
  dayIndex: number;
  meal: Meal;
  /** `dayIndex × 4 + meal index`. */
  cellIndex: number;
}

/** One recipe in the positions that share it: repeated breakfasts, or the meals of a pot. */
export interface Assignment {
  candidate: Candidate;
  /** The part of the cost that does not depend on the rest of the week. */
  fixedCost: number;
  /** The pantry's perishables that are still usable on the first day of cooking. */
  perishables: CandidateProduct[];
  /** Errors are fractions of the daily target. */
  cells: (Position & { energyError: number; proteinError: number })[];
}

/** Cell offsets to the meals whose main protein should differ from this one's. */
const NEIGHBOR_OFFSETS: Record<Meal, number[]> = {
  breakfast: [-4, 4],
  lunch: [-3, 1],
  dinner: [-4, -1, 3, 4],
  snack: [],
};

export function getPosition({ date, meal }: SlotKey): Position {
  const dayIndex = getWeekdayIndex(date);
  return { dayIndex, meal, cellIndex: dayIndex * MEALS.length + MEALS.indexOf(meal) };
}

function computeDayCost(energyError: number, proteinError: number): number {
  const proteinCost = proteinError < 0 ? WEIGHTS.dayProtein * proteinError * proteinError : 0;
  return WEIGHTS.dayEnergy * energyError * energyError + proteinCost;
}

function addCount<Key>(counts: Map<Key, number>, key: Key, difference: number): void {
  counts.set(key, (counts.get(key) ?? 0) + difference);
}

/** A partly filled week with running totals, so that one assignment is priced in constant time. */
export class WeekState {
  /** Of the mean eater; the user's targets stand in for unnamed ones. */
  private readonly targets: { kcal: number; proteinG: number };
  private readonly productWeight: number;
  private readonly productLimit: number;
  private productCount = 0;
  private readonly stockedKeys = new Set<string>();
  private readonly useByDayIndexes = new Map<string, number>();
  private readonly productUseCounts = new Map<CandidateProduct, number>();
  private readonly perishableUseCounts = new Map<CandidateProduct, number>();
  private readonly starchCounts = new Map<CandidateProduct, number>();
  private readonly proteinMealCounts = new Map<Candidate['proteinGroup'], number>();
  private readonly useCounts = new Map<Candidate, number>();
  private readonly dinnerCounts = new Map<Candidate, number>();
  private readonly energyErrors = new Array<number>(WEEK_DAY_COUNT).fill(0);
  private readonly proteinErrors = new Array<number>(WEEK_DAY_COUNT).fill(0);
  private readonly cells = new Array<Candidate | undefined>(WEEK_DAY_COUNT * MEALS.length).fill(
    undefined,
  );

  /** `fixedSlots` belong to the week at `weekStart`. */
  constructor(weekStart: LocalDate, fixedSlots: readonly PlanSlot[], context: PlanContext) {
    const { eaters, targets, catalog } = context;
    const unnamedCount = countUnnamedEaters(context);
    const namedKcal = sumBy(eaters, ({ appetite }) => getAppetiteKcal(appetite, weekStart));
    const kcal = (namedKcal + unnamedCount * targets.kcal) / (eaters.length + unnamedCount);
    this.targets = {
      kcal,
      proteinG: targets.kcal > 0 ? (targets.proteinG * kcal) / targets.kcal : 0,
    };
    this.productWeight = context.settings.isBatchCooking ? WEIGHTS.batchProduct : 1;
    this.productLimit = context.settings.isBatchCooking ? BATCH_PRODUCT_COUNT : Infinity;

    for (const {
      product: { foodId },
      useByDate,
    } of context.pantry) {
      if (foodId === null) continue;
      if (useByDate === null) this.stockedKeys.add(foodId);
      else
        this.useByDayIndexes.set(
          foodId,
          Math.max(countDaysBetween(weekStart, useByDate), this.useByDayIndexes.get(foodId) ?? -1),
        );
    }

    for (const slot of fixedSlots) {
      const course = findCourse(slot, context);
      if (!course) continue;
      const position = getPosition(slot);
      this.addAssignment(this.createAssignment(getCandidate(course.recipe, catalog), [position]));
      if (course.side)
        this.addAssignment(this.createSideAssignment(getCandidate(course.side, catalog), position));
    }
  }

  createAssignment(candidate: Candidate, positions: readonly Position[]): Assignment {
    const { recipe, servingKcal, servingProteinG } = candidate;
    const { kcal, proteinG } = this.targets;
    let fixedCost = candidate.needsSide ? WEIGHTS.side * this.productWeight : 0;
    const cells = positions.map(({ dayIndex, meal, cellIndex }) => {
      const portion = computeIdealPortion({ meal, servingKcal }, kcal);
      fixedCost += WEIGHTS.portionSize * Math.log(portion) ** 2;
      if (!recipe.meals.includes(meal)) fixedCost += WEIGHTS.unsuitableLeftovers;
      return {
        dayIndex,
        meal,
        cellIndex,
        energyError: kcal > 0 ? (portion * servingKcal) / kcal - MEAL_SHARES[meal] : 0,
        proteinError: proteinG > 0 ? (portion * servingProteinG) / proteinG - MEAL_SHARES[meal] : 0,
      };
    });
    const perishables = this.listPerishables(candidate, positions[0]?.dayIndex ?? 0);
    return { candidate, fixedCost, perishables, cells };
  }

  /** A side occupies no cell: its energy is part of its main dish's. */
  createSideAssignment(candidate: Candidate, { dayIndex }: Position): Assignment {
    return {
      candidate,
      fixedCost: 0,
      perishables: this.listPerishables(candidate, dayIndex),
      cells: [],
    };
  }

  /** Returns the increase in the week's cost if `assignment` were added. */
  computeMarginalCost(assignment: Assignment): number {
    const { candidate, fixedCost, cells } = assignment;
    const useCount = this.useCounts.get(candidate) ?? 0;
    let cost = fixedCost + useCount * WEIGHTS.repeatedRecipe + this.computeProductCost(assignment);
    const starchCount = (candidate.starch && this.starchCounts.get(candidate.starch)) ?? 0;
    const excessCount = this.countExcessMeals(candidate, cells.length);
    cost +=
      (starchCount * WEIGHTS.repeatedStarch + excessCount * WEIGHTS.overusedProtein) *
      this.productWeight;
    for (const { dayIndex, meal, cellIndex, energyError, proteinError } of cells) {
      const dayEnergyError = this.energyErrors[dayIndex] ?? 0;
      const dayProteinError = this.proteinErrors[dayIndex] ?? 0;
      cost +=
        computeDayCost(dayEnergyError + energyError, dayProteinError + proteinError) -
        computeDayCost(dayEnergyError, dayProteinError);
      if (useCount > 0) {
        if (meal === 'dinner')
          cost += (this.dinnerCounts.get(candidate) ?? 0) * WEIGHTS.repeatedDinner;
        for (let index = cellIndex - MEALS.length; index <= cellIndex + MEALS.length; index++) {
          if (this.getCell(index) === candidate) cost += WEIGHTS.sameRecipeOnAdjacentDays;
        }
      }
      for (let index = 0; (starchCount > 0 || candidate.isSoup) && index < MEALS.length; index++) {
        const other = this.cells[dayIndex * MEALS.length + index];
        if (candidate.isSoup && other?.isSoup) cost += WEIGHTS.secondSoupOnOneDay;
        if (starchCount > 0 && other?.starch === candidate.starch)
          cost += WEIGHTS.sameStarchOnOneDay;
      }
      if (!candidate.proteinGroup) continue;
      for (const offset of NEIGHBOR_OFFSETS[meal]) {
        if (this.getCell(cellIndex + offset)?.proteinGroup === candidate.proteinGroup)
          cost += WEIGHTS.sameProteinInSuccession;
      }
    }
    return cost;
  }

  addAssignment(assignment: Assignment): void {
    this.updateTotals(assignment, 1);
  }

  removeAssignment(assignment: Assignment): void {
    this.updateTotals(assignment, -1);
  }

  private listPerishables({ products }: Candidate, dayIndex: number): CandidateProduct[] {
    if (this.useByDayIndexes.size === 0) return [];
    return products.filter(({ key }) => dayIndex <= (this.useByDayIndexes.get(key) ?? -1));
  }

  private computeProductCost({ candidate, perishables }: Assignment): number {
    let cost = 0;
    let productCount = this.productCount;
    for (const product of candidate.products) {
      if (this.productUseCounts.get(product)) continue;
      if (++productCount > this.productLimit) cost += WEIGHTS.excessProduct;
      if (this.stockedKeys.has(product.key)) cost += WEIGHTS.stockedProduct;
      else cost += product.isPerishable ? WEIGHTS.perishableProduct : 1;
    }
    let firstUseCount = 0;
    for (const product of perishables) if (!this.perishableUseCounts.get(product)) firstUseCount++;
    return cost * this.productWeight + WEIGHTS.usedPerishables * Math.sqrt(firstUseCount);
  }

  private countExcessMeals({ proteinGroup }: Candidate, addedCount: number): number {
    if (!proteinGroup) return 0;
    const excessCount =
      (this.proteinMealCounts.get(proteinGroup) ?? 0) + addedCount - MAX_MEALS_PER_PROTEIN;
    return excessCount > 0 ? Math.min(addedCount, excessCount) : 0;
  }

  private getCell(index: number): Candidate | undefined {
    return index < 0 ? undefined : this.cells[index];
  }

  private updateTotals({ candidate, perishables, cells }: Assignment, sign: 1 | -1): void {
    const { energyErrors, proteinErrors } = this;
    addCount(this.useCounts, candidate, sign);
    addCount(this.proteinMealCounts, candidate.proteinGroup, sign * cells.length);
    if (candidate.starch) addCount(this.starchCounts, candidate.starch, sign);
    for (const product of candidate.products) {
      const useCount = this.productUseCounts.get(product) ?? 0;
      this.productUseCounts.set(product, useCount + sign);
      if (useCount === 0 || useCount + sign === 0) this.productCount += sign;
    }
    for (const product of perishables) addCount(this.perishableUseCounts, product, sign);
    for (const { dayIndex, meal, cellIndex, energyError, proteinError } of cells) {
      energyErrors[dayIndex] = (energyErrors[dayIndex] ?? 0) + sign * energyError;
      proteinErrors[dayIndex] = (proteinErrors[dayIndex] ?? 0) + sign * proteinError;
      this.cells[cellIndex] = sign > 0 ? candidate : undefined;
      if (meal === 'dinner') addCount(this.dinnerCounts, candidate, sign);
    }
  }
}
