from firmday.scheduling import PeriodicJob

JOBS: list[PeriodicJob] = []
