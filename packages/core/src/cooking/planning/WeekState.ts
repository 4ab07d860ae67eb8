import { MEAL_SHARES, MEALS, type Meal } from '../../diary/entries/meals';
import type { Candidate, CandidatePool } from './candidates';
import type { PlanInputs } from './planContext';
import { computeIdealPortion } from './portions';
import { WEEK_DAY_COUNT } from './slots';

/** Terms of the cost function. The unit is one more shelf-stable product on the shopping list. */
const WEIGHTS = {
  perishableProduct: 1.5,
  /** Times the squared relative error of a day's energy. */
  dayEnergy: 600,
  /** Times the squared relative shortfall of a day's protein. */
  dayProtein: 40,
  /** Times the squared logarithm of the portion, since a slot has one serving per person. */
  portionSize: 1.5,
  likedRecipe: -2.5,
  familyRecipe: -4,
  /** A dinner that is not marked as a lunch, served again as leftovers. */
  unsuitableLeftovers: 2,
  /** Per pair of separate occasions on which one recipe is cooked. */
  repeatedRecipe: 30,
  repeatedDinner: 100,
  sameRecipeOnAdjacentDays: 12,
  sameProteinInSuccession: 2.5,
};

export interface Position {
  dayIndex: number;
  meal: Meal;
}

/** One recipe in the positions that share it: repeated breakfasts, or a dinner and its leftovers. */
export interface Assignment {
  candidate: Candidate;
  /** The part of the cost that does not depend on the rest of the week. */
  fixedCost: number;
  /** Errors are fractions of the daily target; `cellIndex` is `dayIndex × 4 + meal index`. */
  cells: (Position & { cellIndex: number; energyError: number; proteinError: number })[];
}

export function createAssignment(
  candidate: Candidate,
  positions: readonly Position[],
  { kcal, proteinG }: PlanInputs['targets'],
): Assignment {
  const { recipe, servingKcal, servingProteinG, isLiked } = candidate;
  let fixedCost =
    (isLiked ? WEIGHTS.likedRecipe : 0) +
    (recipe.collection === 'family' ? WEIGHTS.familyRecipe : 0);
  const cells = positions.map(({ dayIndex, meal }) => {
    const portion = computeIdealPortion({ meal, servingKcal }, kcal);
    fixedCost += WEIGHTS.portionSize * Math.log(portion) ** 2;
    if (!recipe.meals.includes(meal)) fixedCost += WEIGHTS.unsuitableLeftovers;
    return {
      dayIndex,
      meal,
      cellIndex: dayIndex * MEALS.length + MEALS.indexOf(meal),
      energyError: kcal > 0 ? (portion * servingKcal) / kcal - MEAL_SHARES[meal] : 0,
      proteinError: proteinG > 0 ? (portion * servingProteinG) / proteinG - MEAL_SHARES[meal] : 0,
    };
  });
  return { candidate, fixedCost, cells };
}

/** Cell offsets to the meals whose main protein should differ from this one's. */
const NEIGHBOR_OFFSETS: Record<Meal, number[]> = {
  breakfast: [-4, 4],
  lunch: [-3, 1],
  dinner: [-4, -1, 3, 4],
  snack: [],
};

function computeDayCost(energyError: number, proteinError: number): number {
  const proteinCost = proteinError < 0 ? WEIGHTS.dayProtein * proteinError * proteinError : 0;
  return WEIGHTS.dayEnergy * energyError * energyError + proteinCost;
}

/** A partly filled week with running totals, so that one assignment is priced in constant time. */
export class WeekState {
  private readonly productCosts: number[];
  private readonly productUseCounts: number[];
  private readonly energyErrors = new Array<number>(WEEK_DAY_COUNT).fill(0);
  private readonly proteinErrors = new Array<number>(WEEK_DAY_COUNT).fill(0);
  private readonly cells = new Array<Candidate | undefined>(WEEK_DAY_COUNT * MEALS.length).fill(
    undefined,
  );
  private readonly useCounts = new Map<Candidate, { total: number; dinners: number }>();

  constructor({ products }: CandidatePool) {
    this.productCosts = products.map(({ isPerishable }) =>
      isPerishable ? WEIGHTS.perishableProduct : 1,
    );
    this.productUseCounts = products.map(() => 0);
  }

  /** Returns the increase in the week's cost if `assignment` were added. */
  computeMarginalCost({ candidate, fixedCost, cells }: Assignment): number {
    const { productCosts, productUseCounts } = this;
    const useCounts = this.useCounts.get(candidate);
    let cost = fixedCost + (useCounts ? useCounts.total * WEIGHTS.repeatedRecipe : 0);
    for (const index of candidate.productIndexes) {
      if (productUseCounts[index] === 0) cost += productCosts[index] ?? 0;
    }
    for (const { dayIndex, meal, cellIndex, energyError, proteinError } of cells) {
      const dayEnergyError = this.energyErrors[dayIndex] ?? 0;
      const dayProteinError = this.proteinErrors[dayIndex] ?? 0;
      cost +=
        computeDayCost(dayEnergyError + energyError, dayProteinError + proteinError) -
        computeDayCost(dayEnergyError, dayProteinError);
      if (useCounts?.total) {
        if (meal === 'dinner') cost += useCounts.dinners * WEIGHTS.repeatedDinner;
        for (let index = cellIndex - MEALS.length; index <= cellIndex + MEALS.length; index++) {
          if (this.getCell(index) === candidate) cost += WEIGHTS.sameRecipeOnAdjacentDays;
        }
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

  private getCell(index: number): Candidate | undefined {
    return index < 0 ? undefined : this.cells[index];
  }

  private updateTotals({ candidate, cells }: Assignment, sign: 1 | -1): void {
    const { productUseCounts, energyErrors, proteinErrors } = this;
    const useCounts = this.useCounts.get(candidate) ?? { total: 0, dinners: 0 };
    this.useCounts.set(candidate, useCounts);
    useCounts.total += sign;
    for (const index of candidate.productIndexes)
      productUseCounts[index] = (productUseCounts[index] ?? 0) + sign;
    for (const { dayIndex, meal, cellIndex, energyError, proteinError } of cells) {
      energyErrors[dayIndex] = (energyErrors[dayIndex] ?? 0) + sign * energyError;
      proteinErrors[dayIndex] = (proteinErrors[dayIndex] ?? 0) + sign * proteinError;
      this.cells[cellIndex] = sign > 0 ? candidate : undefined;
      if (meal === 'dinner') useCounts.dinners += sign;
    }
  }
}
